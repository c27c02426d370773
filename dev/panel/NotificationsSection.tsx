import type { ReactNode } from 'react';
import { ChoiceRow, Row, RowGroup, Section, Segments } from '@/components/ui';
import type { Notice, NotificationPermission } from '@/services/notifier/notifier.types';
import { dayAt } from '@/utils/day';
import { formatDay, formatTime } from '@/utils/format';
import { useRuntime } from '../../app/runtime/runtime.provider';
import { browserClock } from '../browser/clock';
import { useTray } from '../browser/notifier';
import { openLink } from '../browser/open-link';

const PERMISSIONS: { value: NotificationPermission; label: string }[] = [
  { value: 'undetermined', label: 'Unasked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Blocked' },
];

function NoticeRow({ notice, state }: { notice: Notice; state: 'Shown' | 'Due' }): ReactNode {
  const at = notice.at ?? 0;
  const offset = browserClock.readZone()(at);
  return (
    <Row
      testID={`notice-${state.toLowerCase()}`}
      icon={state === 'Shown' ? 'notifications' : 'time-outline'}
      title={notice.title}
      detail={`${notice.body}\n${state} ${formatDay(dayAt(at, offset))}, ${formatTime(at, offset)}`}
      onPress={state === 'Shown' ? () => openLink(notice.path) : undefined}
    />
  );
}

export function NotificationsSection(): ReactNode {
  const { resume } = useRuntime();
  const { permission, answer, pending, shown } = useTray();
  return (
    <Section caption="Notifications" aside={`${shown.length} shown, ${pending.length} due`}>
      <Segments
        label="Notification permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(value) => {
          useTray.setState({ permission: value });
          void resume();
        }}
      />
      <RowGroup>
        <ChoiceRow
          kind="switch"
          title="Allow notifications when asked"
          checked={answer === 'granted'}
          onChange={(allows) => useTray.setState({ answer: allows ? 'granted' : 'denied' })}
        />
        {shown.map((notice) => (
          <NoticeRow key={`${notice.id} ${notice.at}`} notice={notice} state="Shown" />
        ))}
        {pending.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} state="Due" />
        ))}
      </RowGroup>
    </Section>
  );
}
