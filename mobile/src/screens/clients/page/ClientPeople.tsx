import { dialled, type Person } from '@glassine/core/clients/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Card, Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { IconButton } from '../../../components/controls/IconButton';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/rows/Row';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/useServices';
import { Avatar } from '../../accounts/Avatar';
import type { ShownClient } from './shownClient';

function PersonRow({ person: { email, phone, ...person } }: { person: Person }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'page' });
  const { composeMail } = useServices();
  const [name = '', ...facts] = [person.name, email, phone].filter(Boolean);
  const write = (): unknown =>
    composeMail({ to: [email], subject: '', body: '' }).catch(toast.error);
  const call = (): unknown => Linking.openURL(`tel:${dialled(phone)}`).catch(toast.error);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      action={
        <View style={{ flexDirection: 'row' }}>
          {phone ? (
            <IconButton
              icon="call-outline"
              color="accent"
              label={t('call', { name })}
              onPress={call}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail-outline"
              color="accent"
              label={t('write', { name })}
              onPress={write}
            />
          ) : null}
        </View>
      }
    >
      {facts.map((fact) => (
        <Text key={fact} selectable variant="detail" color="faint">
          {fact}
        </Text>
      ))}
    </Row>
  );
}

export function ClientPeople({ client: { people, notes }, show }: ShownClient): ReactNode {
  const { t } = useTranslation('clients');
  const edit = {
    label: t('page.edit'),
    'aria-label': t('form.edit'),
    onPress: () => show('details'),
  };
  return (
    <>
      <Section title={t('page.people')} action={people.length > 0 ? edit : undefined}>
        <Group>
          {people.map((person, place) => (
            <PersonRow key={place} person={person} />
          ))}
          {people.length === 0 && (
            <SettingRow
              icon="person-add-outline"
              label={t('page.addDetails')}
              onPress={edit.onPress}
            />
          )}
        </Group>
      </Section>
      {notes ? (
        <Section title={t('page.notes')}>
          <Card>
            <Text selectable color="muted">
              {notes}
            </Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
