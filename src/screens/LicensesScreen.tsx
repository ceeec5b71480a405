import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import licenses from '../assets/licenses.json';
import { AppText } from '../components/common/AppText';
import { CardListItem } from '../components/common/Card';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { ModalSheet } from '../components/common/ModalSheet';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useExternalLinks } from '../hooks/useExternalLinks';

/** Has `text`, or a `url` when the library ships no license file. */
interface LicenseNotice {
  name: string;
  license?: string;
  text?: string;
  url?: string;
}

const LINK_ICON = <Icon icon={ExternalLink} size={18} color="textMuted" />;

export function LicensesScreen() {
  const bottomPadding = useBottomPadding();
  const { openWebUrl } = useExternalLinks();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
      <FlatList<LicenseNotice>
        data={licenses}
        keyExtractor={notice => notice.name}
        initialNumToRender={14}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={licenses.length}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              trailing={item.url ? LINK_ICON : undefined}
              onPress={() =>
                item.url ? openWebUrl(item.url) : setOpenNotice(item)
              }
            />
          </CardListItem>
        )}
        contentContainerStyle={[
          screenStyles.content,
          screenStyles.joinedRows,
          bottomPadding,
        ]}
      />
      {openNotice && (
        <ModalSheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onClose={() => setOpenNotice(null)}
        >
          <View tabIndex={0}>
            <AppText selectable variant="caption">
              {openNotice.text}
            </AppText>
          </View>
        </ModalSheet>
      )}
    </Screen>
  );
}
