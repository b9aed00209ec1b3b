import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Select } from '@/components/ui/Select';
import { formatDay } from '@/utils/scheduleDates';

type DaySelectorProps = { days: string[]; day: string; onChange: (day: string) => void };

const MAX_SEGMENT_COUNT = 3;

/** Segments for a weekend, and a list for a league that runs for weeks. */
export function DaySelector({ days, day, onChange }: DaySelectorProps) {
  if (days.length < 2) return null;
  const Control = days.length <= MAX_SEGMENT_COUNT ? SegmentedControl : Select;
  const options = days.map((value) => ({ value, label: formatDay(value) }));
  return <Control label="Day" options={options} value={day} onChange={onChange} />;
}
