import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Column, Row } from '@components/ui/Stack';
import { MAX_FONT_SCALE } from '@components/ui/Text';
import { FieldMessage } from '@components/ui/TextField';
import { Touchable } from '@components/ui/Touchable';
import { useAction } from '@hooks/queries/useMutations';
import { useMessageDraft } from '@hooks/useMessageDraft';
import { countCharacters, MAX_TEXT_LENGTH } from '@models/message';
import { CONTROL_HEIGHT, radii, spacing } from '@theme/layout';
import { createThemedStyles, useTheme } from '@theme/theme';
import { textStyles } from '@theme/typography';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 200;

export interface MessageComposerProps {
  threadId: string;
  placeholder: string;
  /** The text stays in the field until the promise resolves. */
  onSend: (text: string) => Promise<unknown>;
}

/** The field has no maxLength, which would silently cut pasted text. */
export function MessageComposer({
  threadId,
  placeholder,
  onSend,
}: MessageComposerProps): ReactNode {
  const { t } = useTranslation('messages');
  const theme = useTheme();
  const styles = useStyles();
  const [text, setText] = useMessageDraft(threadId);
  // Text that was typed during a slow send remains as the next draft.
  const send = useAction(onSend, {
    onSuccess: (_result, sentText) => setText(text.replace(sentText, '').trimStart()),
  });

  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_TEXT_LENGTH;
  const isValid = characterCount > 0 && excessCount <= 0;
  return (
    <Column gap={6} style={styles.composer}>
      {characterCount >= COUNTER_THRESHOLD && (
        <FieldMessage
          hint={t('counter', { characterCount, limit: MAX_TEXT_LENGTH })}
          error={excessCount > 0 ? t('tooLong', { count: excessCount }) : undefined}
        />
      )}
      <Row gap={8} align="flex-end">
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          placeholderTextColor={theme.colors.textTertiary}
          selectionColor={theme.colors.primary}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        <Touchable
          aria-label={t('send')}
          aria-busy={send.isPending}
          disabled={!isValid || send.isPending}
          onPress={() => send.mutate(text)}
          style={[styles.sendButton, !isValid && styles.disabled]}
        >
          {send.isPending ? (
            <ActivityIndicator aria-hidden color={theme.colors.onPrimary} />
          ) : (
            <Icon icon={Send} color={isValid ? 'onPrimary' : 'textTertiary'} />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { paddingHorizontal: spacing.screenMargin, paddingTop: 6, paddingBottom: spacing.gap },
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 140,
    padding: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
  disabled: { backgroundColor: colors.surfaceVariant },
}));
