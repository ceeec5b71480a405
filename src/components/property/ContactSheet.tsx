import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { Property } from '../../domain/content';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { CardList } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';

export function ContactSheet({
  property: { name, phone, websiteUrl },
  onClose,
}: {
  property: Property;
  onClose(): void;
}) {
  const { callPhone, openWebUrl } = useExternalLinks();
  return (
    <ModalSheet title="Get in touch" subtitle={name} onClose={onClose}>
      <CardList>
        {phone ? (
          <ListRow
            title="Call"
            subtitle={phone}
            leading={<IconTile icon={Phone} />}
            onPress={() => {
              onClose();
              callPhone(phone);
            }}
          />
        ) : null}
        {websiteUrl ? (
          <ListRow
            title="Website"
            subtitle={websiteUrl.replace(/^https?:\/\//i, '')}
            leading={<IconTile icon={Globe} />}
            onPress={() => {
              onClose();
              openWebUrl(websiteUrl);
            }}
          />
        ) : null}
      </CardList>
    </ModalSheet>
  );
}
