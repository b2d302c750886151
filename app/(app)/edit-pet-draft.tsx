import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PetFormFields } from '@/components/pets/PetFormFields';
import { usePetForm } from '@/components/pets/usePetForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { isSavable, useEditDraft, type SavableDraft } from '@/hooks/usePetIntake';
import { usePetIntakeStore } from '@/stores/petIntakeStore';

export default function EditPetDraftScreen() {
  const draft = usePetIntakeStore((state) => state.draft);
  return isSavable(draft) ? <DraftForm draft={draft} /> : <Redirect href="/" />;
}

function DraftForm({ draft }: { draft: SavableDraft }) {
  const { t } = useTranslation(['pets', 'common']);
  const editDraft = useEditDraft();
  const { control, handleSubmit, formState } = usePetForm(draft);
  const { isDirty, isSubmitSuccessful, dirtyFields } = formState;

  const submitForm = handleSubmit(({ weightKg, sex, ...fields }) =>
    // An untouched weight keeps its unrounded value, and an untouched sex is still asked about.
    editDraft({
      ...fields,
      ...(dirtyFields.weight && { weightKg }),
      ...(dirtyFields.sex && { sex }),
    }),
  );

  return (
    <FormScreen
      title={t('form.title')}
      submitLabel={t('common:actions.done')}
      onSubmit={submitForm}
      hasInvalidFields={Object.keys(formState.errors).length > 0}
      hasUnsavedChanges={isDirty}
      isFinished={isSubmitSuccessful}
    >
      <PetFormFields control={control} hasWeightField />
    </FormScreen>
  );
}
