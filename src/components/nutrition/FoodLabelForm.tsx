import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { useCreateNutritionScan } from '@/hooks/useNutritionScans';
import type { NutritionScanResponse, PetResponse } from '@/network/generated';
import { foodLabelSchema } from '@/validation/foodLabelSchema';

import { LabelPhotoCard } from './LabelPhotoCard';

interface FoodLabelFormProps {
  pet: PetResponse;
  /** An earlier scan whose label the form starts with. */
  earlierScan?: NutritionScanResponse;
}

export function FoodLabelForm({ pet, earlierScan }: FoodLabelFormProps) {
  const { t } = useTranslation('nutrition');
  const createScan = useCreateNutritionScan(pet.id);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(foodLabelSchema),
    defaultValues: {
      ingredientsText: earlierScan?.ingredientsText ?? '',
      productName: earlierScan?.productName ?? '',
    },
  });

  // A long label can take two photos, and a photo must not overwrite typed text.
  function appendIngredients(text: string) {
    const ingredientsText = [getValues('ingredientsText').trim(), text].filter(Boolean).join(',\n');
    setValue('ingredientsText', ingredientsText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('title')}
      submitLabel={t('form.submit')}
      onSubmit={handleSubmit((values) => createScan.mutate(values))}
      isSubmitting={createScan.isPending}
      error={createScan.error}
      hasInvalidFields={Object.keys(formState.errors).length > 0}
      hasUnsavedChanges={formState.isDirty}
      isFinished={createScan.isSuccess}
      onFinished={() => router.replace(`/nutrition/${createScan.data?.id}`)}
      secondaryActions={
        <Button
          variant="text"
          label={t('history.title')}
          onPress={() => router.push('/nutrition/history')}
        />
      }
    >
      <LabelPhotoCard pet={pet} onRead={appendIngredients} />
      <FormTextField
        control={control}
        name="ingredientsText"
        label={t('form.ingredients')}
        hint={t('form.ingredientsHint')}
        placeholder={t('form.ingredientsPlaceholder')}
        multiline
        autoCorrect={false}
        style={styles.ingredients}
      />
      <FormTextField
        control={control}
        name="productName"
        label={t('form.productName')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Past this height the field scrolls, so that its cursor stays above the keyboard.
  ingredients: { maxHeight: 220 },
});
