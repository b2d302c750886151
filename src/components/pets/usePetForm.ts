import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useWeightUnit } from '@/hooks/useWeightUnit';
import { createPetFormSchema, toPetFormValues } from '@/validation/petFormSchema';

/** The form state behind `PetFormFields`, for a draft or a saved pet. */
export function usePetForm(pet: Parameters<typeof toPetFormValues>[0]) {
  const weightUnit = useWeightUnit();
  return useForm({
    resolver: zodResolver(createPetFormSchema(weightUnit)),
    defaultValues: toPetFormValues(pet, weightUnit),
  });
}
