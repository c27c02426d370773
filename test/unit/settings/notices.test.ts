import { creditNotices, libraryNotices } from '@/features/settings/utils/notices';
import { dependencies } from '../../../package.json';

test('every production dependency has a notice (regenerate with `npm run notices`)', () => {
  const noticeNames = libraryNotices().map((notice) => notice.name);
  expect(Object.keys(dependencies).filter((name) => !noticeNames.includes(name))).toEqual([]);
});

test('every notice has a licence and its text', () => {
  const notices = [...creditNotices(), ...libraryNotices()];
  expect(notices.filter(({ licence, text }) => !licence || !text)).toEqual([]);
});
