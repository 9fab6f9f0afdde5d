import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZipSheet } from '@/components/forms/ZipSheet';
import { CopyListButton } from '@/components/grocery/CopyListButton';
import { GroceryFailureView } from '@/components/grocery/GroceryFailureView';
import { MutedText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Footnote } from '@/components/shared/Footnote';
import { IconTile } from '@/components/shared/IconTile';
import { OptionList } from '@/components/shared/OptionList';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ActionBar, ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SkeletonCard } from '@/components/shared/SkeletonCard';
import { StatusView } from '@/components/shared/StatusView';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import { buildGroceryList } from '@/domain/grocery/groceryList';
import { useGroceryConnection } from '@/hooks/useGroceryConnection';
import { useNearbyLocations } from '@/hooks/useNearbyLocations';
import { useProfile } from '@/hooks/useProfile';
import { useSavedRecipe } from '@/hooks/useSavedRecipe';
import type { ScreenProps } from '@/lib/navigation';
import { showToast } from '@/stores/toastStore';

export function GroceryConnectionScreen({ route, navigation }: ScreenProps<'GroceryConnection'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const saved = useSavedRecipe(route.params?.recipeId);
  const [zip, setZip] = useState(profile.zip);
  const [isEditingZip, setIsEditingZip] = useState(false);
  const [selectedId, setSelectedId] = useState(profile.storeLocationId);
  const { data: locations = [], isFetching, error, refetch } = useNearbyLocations(zip);
  const { connectLocation, isSigningIn } = useGroceryConnection();
  const selectedLocation =
    locations.find(({ storeLocationId }) => storeLocationId === selectedId) ?? locations[0];

  const connectAndContinue = async (location: GroceryLocation) => {
    if (!(await connectLocation(location))) return;
    showToast(t('grocery.connected', { store: location.name }));
    if (!navigation.isFocused()) return;
    if (route.params) navigation.replace('SendToCart', route.params);
    else navigation.goBack();
  };

  const copyListButton = saved && (
    <CopyListButton groceryList={buildGroceryList(saved.ingredients, saved.recipe)} />
  );
  const renderLocations = () => {
    if (isFetching) return <SkeletonCard label={t('grocery.searching')} />;
    if (error)
      return (
        <GroceryFailureView error={error} onRetry={refetch}>
          {copyListButton}
        </GroceryFailureView>
      );
    if (!selectedLocation) {
      return (
        <StatusView
          illustration={<IconTile icon="map-pin" tone="secondary" size={88} />}
          title={t('grocery.noneTitle')}
          message={t('grocery.noneMessage')}
        >
          {copyListButton}
        </StatusView>
      );
    }
    const options = locations.map(({ storeLocationId: id, name: title, address: description }) => ({
      id,
      title,
      description,
    }));
    return (
      <OptionList
        label={t('grocery.chooseTitle')}
        options={options}
        selectedId={selectedLocation.storeLocationId}
        onSelect={setSelectedId}
      />
    );
  };

  return (
    <ScreenLayout>
      <ScreenHeader title={t('grocery.chooseTitle')} />
      <ScrollContent>
        <SectionHeading title={t('grocery.near', { zip })}>
          <Button variant="text" label={t('fields.changeZip')} onPress={() => setIsEditingZip(true)} />
        </SectionHeading>
        <MutedText className="-mt-2">{t('grocery.introduction')}</MutedText>
        {renderLocations()}
      </ScrollContent>
      {selectedLocation && (
        <ActionBar>
          <Footnote icon="lock" text={t('grocery.signInPrivacy')} />
          <Button
            label={t('grocery.continueWith', { chain: selectedLocation.chainName })}
            isLoading={isSigningIn}
            onPress={() => connectAndContinue(selectedLocation)}
          />
        </ActionBar>
      )}
      <ZipSheet
        isOpen={isEditingZip}
        onClose={() => setIsEditingZip(false)}
        zip={zip}
        hint={t('grocery.zipHint')}
        onSave={(values) => setZip(values.zip)}
      />
    </ScreenLayout>
  );
}
