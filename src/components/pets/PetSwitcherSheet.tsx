import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { formatPetSummary } from '@/domain/pets';
import { usePets, useSelectedPet } from '@/hooks/usePets';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { selectPet } from '@/stores/selectedPetStore';

import { PetAvatar } from './PetAvatar';
import { useOpenAddPet } from './useOpenAddPet';

export function PetSwitcherSheet({ sheet }: { sheet: SheetState }) {
  const { t } = useTranslation('pets');
  const { data: pets = [] } = usePets();
  const selectedPet = useSelectedPet();
  const weightUnit = useWeightUnit();
  const openAddPet = useOpenAddPet();
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('switcher.title')}>
      <ListGroup variant="plain">
        {pets.map((pet) => (
          <ListRow
            key={pet.id}
            role="radio"
            leading={<PetAvatar pet={pet} />}
            title={pet.name}
            subtitle={pet.status === 'archived' ? t('archived') : formatPetSummary(pet, weightUnit)}
            isSelected={pet.id === selectedPet?.id}
            trailing={<SelectionMark isSelected={pet.id === selectedPet?.id} />}
            onPress={() => {
              selectPet(pet.id);
              sheet.close();
            }}
          />
        ))}
      </ListGroup>
      <Button
        label={t('addPet')}
        icon="add"
        variant="secondary"
        onPress={() => sheet.closeAndRun(openAddPet)}
      />
    </Sheet>
  );
}
