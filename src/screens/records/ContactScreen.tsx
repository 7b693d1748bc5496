import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { getPhotoUri, type Contact } from '@/lib/contacts/contact';
import { getContactCaption } from '@/lib/contacts/contactNames';
import { joinDetails } from '@/lib/format';
import { useContact } from '@/state/records';
import { spacing } from '@/theme';

import { ContactAvatar } from './ContactAvatar';
import { listContactGroups } from './describeContact';
import { FieldGroup } from './FieldGroup';
import { RecordDetailScreen } from './RecordDetailScreen';

const AVATAR_SIZE = 96;

function ContactDetails({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { title } = getContactCaption(contact);
  const work = joinDetails(
    contact.jobTitle,
    contact.department,
    contact.company !== title && contact.company,
  );
  return (
    <>
      <View style={styles.heading}>
        <ContactAvatar name={title} photoUri={getPhotoUri(contact)} size={AVATAR_SIZE} />
        <View style={styles.titles}>
          <Text variant="title" role="heading" isCentered>
            {title || t('records.contact.untitled')}
          </Text>
          {work !== '' && (
            <Text variant="subhead" color="textSecondary" isCentered>
              {work}
            </Text>
          )}
        </View>
      </View>
      {listContactGroups(contact).map((group) => (
        <FieldGroup key={group.title} {...group} />
      ))}
    </>
  );
}

export function ContactScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const query = useContact(route.params.itemId);
  return (
    <RecordDetailScreen
      kind="contact"
      query={query}
      renderContent={(contact) => <ContactDetails contact={contact} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  titles: { alignSelf: 'stretch', gap: spacing.xs },
});
