import Camera from 'lucide-react-native/icons/camera';
import FileBadge from 'lucide-react-native/icons/file-badge';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { DocumentKind } from '@models/media';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const ICONS = { nin_card: IdCard, bvn_slip: ReceiptText, cac_doc: FileBadge };

interface EmptyDocumentCardProps {
  kind: DocumentKind;
  isCameraBlocked: boolean;
  onOpenCamera: () => void;
}

export function EmptyDocumentCard({
  kind,
  isCameraBlocked,
  onOpenCamera,
}: EmptyDocumentCardProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const label = t(`common:mediaKind.${kind}`);
  return (
    <Touchable
      aria-label={t('documents.add', { label })}
      disabled={isCameraBlocked}
      onPress={onOpenCamera}
    >
      <Card>
        <Row>
          <Column align="center" justify="center" style={styles.placeholder}>
            <Icon icon={ICONS[kind]} color="textTertiary" size={28} />
          </Column>
          <Column gap={2} fills>
            <Text variant="bodySemiBold">{label}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`documents.hints.${kind}`)}
            </Text>
          </Column>
          {!isCameraBlocked && <IconTile icon={Camera} color="primaryForeground" />}
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    width: 64,
    height: 64,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
  },
}));
