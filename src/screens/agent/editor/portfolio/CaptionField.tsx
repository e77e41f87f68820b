import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@components/ui/Chip';
import { TextField } from '@components/ui/TextField';
import { useCategories } from '@hooks/queries/useCategories';
import { hasCaption, MAX_CAPTION_LENGTH, type Media } from '@models/media';

const GENERAL_SUGGESTIONS = ['finished', 'inProgress', 'shop', 'tools'] as const;

interface CaptionFieldProps {
  photo: Media;
  label: string;
  categoryIds: string[];
  onChange: (caption: string) => void;
}

/** While it is empty, it suggests the chosen services and some general captions. */
export function CaptionField({
  photo,
  label,
  categoryIds,
  onChange,
}: CaptionFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const categories = useCategories().filter(({ id }) => categoryIds.includes(id));
  const suggestions = [
    ...categories.map(({ name }) => name),
    ...GENERAL_SUGGESTIONS.map((name) => t(`portfolio.suggestions.${name}`)),
  ];
  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        placeholder={t('portfolio.captionPlaceholder')}
        value={photo.caption ?? ''}
        onChangeText={onChange}
        maxLength={MAX_CAPTION_LENGTH}
        multiline
        isCompact
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {!hasCaption(photo) && (
        <ChipBar>
          {suggestions.map((caption) => (
            <Chip key={caption} role="button" label={caption} onPress={() => onChange(caption)} />
          ))}
        </ChipBar>
      )}
    </>
  );
}
