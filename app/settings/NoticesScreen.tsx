import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader, Button, Row, RowGroup, Screen, Section } from '@/components/ui';
import { NoticeSheet } from '@/features/settings/modals/NoticeSheet';
import type { Notice } from '@/features/settings/types/page.types';
import { creditNotices, libraryNotices } from '@/features/settings/utils/notices';
import { plural } from '@/utils/format';

const FIRST_LIBRARIES = 12;

export function NoticesScreen(): ReactNode {
  const [open, setOpen] = useState<Notice | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const libraries = libraryNotices();
  return (
    <Screen header={<BackHeader title="Third-party notices" />}>
      <Section caption="Map data and artwork">
        <RowGroup>
          {creditNotices().map((credit) => (
            <Row
              key={credit.name}
              title={credit.name}
              detail={`${credit.use} · ${credit.licence}`}
              onPress={() => setOpen(credit)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section caption="Open source" aside={plural(libraries.length, 'library', 'libraries')}>
        <RowGroup>
          {libraries.slice(0, showsAll ? undefined : FIRST_LIBRARIES).map((library) => (
            <Row
              key={library.name}
              title={library.name}
              detail={library.licence}
              style={styles.library}
              onPress={() => setOpen(library)}
            />
          ))}
          {!showsAll && (
            <Button
              variant="link"
              label={`Show ${libraries.length - FIRST_LIBRARIES} more`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowGroup>
      </Section>
      {open && <NoticeSheet notice={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ library: { minHeight: 50 } });
