import { useState, type ReactNode } from 'react';
import { Button, Row, RowGroup, Section } from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';
import { SOURCE_GUIDES, type SourceGuide } from '../constants/source-guides';
import { SourceGuideSheet } from '../modals/SourceGuideSheet';
import { BatchList } from './BatchList';
import { ImportFrame } from './ImportFrame';
import { ImportIllustration } from './ImportIllustration';

interface Props {
  /** True while the system picker is open or still copying the selected files. */
  isPicking: boolean;
  onPickFiles: () => void;
}

export function ImportStart({ isPicking, onPickFiles }: Props): ReactNode {
  const [openGuide, setOpenGuide] = useState<SourceGuide | null>(null);
  return (
    <ImportFrame
      footer={
        <Button label="Choose a file" icon="folder-open-outline" busy={isPicking} onPress={onPickFiles} />
      }
    >
      <PageIntro
        art={<ImportIllustration />}
        title="Bring in your past travel"
        message="Files are read on this phone, and you see the result before anything is saved."
      />
      <BatchList kind="file" caption="Past imports" />
      <Section caption="How to get your file">
        <RowGroup>
          {SOURCE_GUIDES.map((guide) => (
            <Row
              key={guide.title}
              icon={guide.icon}
              title={guide.title}
              detail={guide.detail}
              onPress={() => setOpenGuide(guide)}
            />
          ))}
        </RowGroup>
      </Section>
      {openGuide && <SourceGuideSheet guide={openGuide} onClose={() => setOpenGuide(null)} />}
    </ImportFrame>
  );
}
