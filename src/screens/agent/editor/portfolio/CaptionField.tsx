import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@components/ui/Chip';
import { TextField } from '@components/ui/TextField';
import { useCategories } from '@hooks/queries/useCategories';
import { hasCaption, MAX_CAPTION_LENGTH, type Media } from '@models/media';
import type { StepProps } from '../usePackageEditor';

const GENERAL_SUGGESTIONS = ['finished', 'inProgress', 'shop', 'tools'] as const;

interface CaptionFieldProps extends StepProps {
  photo: Media;
  label: string;
}

/** While it is empty, it suggests the chosen services and some general captions. */
export function CaptionField({ editor, photo, label }: CaptionFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const categories = useCategories().filter(({ id }) => editor.details.categoryIds.includes(id));
  const suggestions = [
    ...categories.map(({ name }) => name),
    ...GENERAL_SUGGESTIONS.map((name) => t(`portfolio.suggestions.${name}`)),
  ];
  const changeCaption = (caption: string) =>
    editor.applyEdits({ captions: { [photo.id]: caption } });
  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        placeholder={t('portfolio.captionPlaceholder')}
        value={photo.caption ?? ''}
        onChangeText={changeCaption}
        maxLength={MAX_CAPTION_LENGTH}
        enterKeyHint="done"
      />
      {!hasCaption(photo) && (
        <ChipBar>
          {suggestions.map((caption) => (
            <Chip
              key={caption}
              role="button"
              label={caption}
              onPress={() => changeCaption(caption)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
