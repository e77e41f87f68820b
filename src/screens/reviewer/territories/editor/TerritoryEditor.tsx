import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { TextField } from '@components/ui/TextField';
import { toCoordinates } from '@models/geometry';
import { findOutlineError } from '@models/outline';
import { createOutlineDraft, reduceOutlineDraft } from '@models/outlineEditor';
import { MAX_TERRITORY_NAME_LENGTH, type Territory, type TerritoryDetail } from '@models/territory';
import { formatArea } from '@screens/reviewer/territories/formatArea';
import { joinDetails } from '@utils/text';
import { OutlineMap } from './OutlineMap';
import { OutlineNotice } from './OutlineNotice';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { SaveCompletion } from './SaveCompletion';
import { useTerritoryForm } from './useTerritoryForm';

interface TerritoryEditorProps {
  title: string;
  /** Undefined for a new territory. */
  territory: TerritoryDetail | undefined;
  allTerritories: Territory[];
}

export function TerritoryEditor({
  title,
  territory,
  allTerritories,
}: TerritoryEditorProps): ReactNode {
  const { t } = useTranslation(['territories', 'common']);
  const [draft, dispatch] = useReducer(
    reduceOutlineDraft,
    territory?.polygon ?? [],
    createOutlineDraft,
  );
  const { polygon } = draft;
  const [fitPoints, setFitPoints] = useState(() => polygon.map(toCoordinates));
  const [isSearchOpen, setIsSearchOpen] = useState(!territory);
  const { form, isSaving, savedTerritory } = useTerritoryForm(territory, polygon);
  const neighbors = allTerritories.filter(({ id }) => id !== (territory ?? savedTerritory)?.id);
  const error = findOutlineError(polygon);

  const header = (
    <ScreenHeader
      title={title}
      subtitle={joinDetails(
        t('editor.pointCount', { count: polygon.length }),
        !error && formatArea(polygon),
      )}
      trailing={
        <IconButton
          icon={Search}
          label={t('placeSearch.title')}
          onPress={() => setIsSearchOpen(true)}
        />
      }
    />
  );
  const submitForm = () => {
    Keyboard.dismiss();
    form.handleSubmit();
  };
  const footer = (
    <>
      <TextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_TERRITORY_NAME_LENGTH}
        {...bindTextField(form, 'name')}
      />
      <Button label={t('common:actions.save')} onPress={submitForm} isLoading={isSaving} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <OutlineMap
        draft={draft}
        dispatch={dispatch}
        territory={territory}
        neighbors={neighbors}
        fitPoints={fitPoints}
        isCrossing={error === 'self_crossing'}
      />
      <OutlineNotice
        polygon={polygon}
        error={error}
        neighbors={neighbors}
        isLocated={fitPoints.length > 0}
        isSubmitted={form.submitCount > 0}
      />
      {isSearchOpen && (
        <PlaceSearchSheet
          territories={allTerritories}
          onSelect={setFitPoints}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
      <DiscardChangesGuard
        isDirty={!savedTerritory && (form.dirty || draft.undoStack.length > 0)}
      />
      {savedTerritory && <SaveCompletion territory={savedTerritory} isNew={!territory} />}
    </Screen>
  );
}
