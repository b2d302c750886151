import { useTranslation } from 'react-i18next';

import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { AddRecordSheet } from '@/components/records/AddRecordSheet';
import { RecordList } from '@/components/records/RecordList';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/components/ui/Sheet';
import { useSelectedPet } from '@/hooks/usePets';
import { useRecordUploader } from '@/hooks/useRecordUploads';

export default function RecordsScreen() {
  const { t } = useTranslation(['records', 'common']);
  const selectedPet = useSelectedPet();
  const addSheet = useSheet();
  const { uploadRecords } = useRecordUploader();
  const actions = (
    <>
      <PetSwitcher variant="pill" />
      {selectedPet?.status === 'active' && (
        <IconButton icon="add" tone="solid" label={t('add')} onPress={addSheet.open} />
      )}
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common:tabs.records')} actions={actions} />}>
      <SelectedPetState>
        {(pet) => (
          <>
            <RecordList pet={pet} onAdd={addSheet.open} />
            <AddRecordSheet
              sheet={addSheet}
              petName={pet.name}
              onSave={(records) => uploadRecords(pet.id, records)}
            />
          </>
        )}
      </SelectedPetState>
    </Screen>
  );
}
