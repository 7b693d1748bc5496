import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  BackHeader,
  IconButton,
  showErrorToast,
  showToast,
  Text,
  TextButton,
  Touchable,
} from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { joinDetails } from '@/lib/format';
import type { TileSelection } from '@/screens/gallery/tileSelection';
import { usePersonEdits } from '@/state/people';
import { spacing } from '@/theme';

import { FaceAvatar } from './FaceAvatar';
import { PersonNameSheet } from './PersonNameSheet';

export function PersonHeader({
  person,
  selection,
}: {
  person: Person;
  selection: TileSelection;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setHidden } = usePersonEdits();
  const [openSheet, setOpenSheet] = useState<'options' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: personId, label, isHidden, photoCount } = person;
  const nameAction = {
    label: t(label ? 'people.name.rename' : 'people.addName'),
    onPress: () => setOpenSheet('name'),
  };

  async function toggleHidden(): Promise<void> {
    await setHidden(personId, !isHidden);
    navigation.goBack();
    showToast(t(isHidden ? 'people.hidden.unhiddenToast' : 'people.hidden.hiddenToast'), {
      onUndo: () => void setHidden(personId, isHidden).catch(showErrorToast),
    });
  }

  return (
    <>
      {selection.tilesById ? (
        <BackHeader title={t('gallery.selectedCount', { count: selection.tilesById.size })}>
          <TextButton label={t('common.done')} isLarge onPress={selection.end} />
        </BackHeader>
      ) : (
        <BackHeader>
          <IconButton icon="checkmark-circle-outline" label={t('gallery.select')} onPress={selection.begin} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('people.person.options')}
            onPress={() => setOpenSheet('options')}
          />
        </BackHeader>
      )}
      <Touchable
        aria-label={label ? `${label}, ${nameAction.label}` : nameAction.label}
        onPress={nameAction.onPress}
        style={styles.summary}
      >
        <FaceAvatar person={person} size={72} />
        <View style={styles.texts}>
          <Text variant="title" color={label ? 'textPrimary' : 'accentText'} numberOfLines={2}>
            {label ?? nameAction.label}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {joinDetails(t('people.photoCount', { count: photoCount }), isHidden && t('people.hidden.badge'))}
          </Text>
        </View>
      </Touchable>
      <ActionSheet
        isVisible={openSheet === 'options'}
        onClose={closeSheet}
        title={label ?? t('people.unnamed')}
        actions={[
          { ...nameAction, icon: 'pencil-outline' },
          {
            icon: 'git-merge-outline',
            label: t('people.merge.action'),
            onPress: () => navigation.navigate('MergePerson', { personId }),
          },
          {
            icon: isHidden ? 'eye-outline' : 'eye-off-outline',
            label: t(isHidden ? 'people.hidden.unhide' : 'people.hidden.hide'),
            onPress: () => void toggleHidden().catch(showErrorToast),
          },
        ]}
      />
      <PersonNameSheet person={person} isVisible={openSheet === 'name'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
