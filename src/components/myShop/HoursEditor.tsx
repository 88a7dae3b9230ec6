import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createWeeklyHours,
  WEEKDAYS_FROM_MONDAY,
  weeklyHoursSchema,
  type DayHours,
  type Weekday,
  type WeeklyHours,
} from '../../../domain/hours';
import { FieldError } from '../Field';
import { SwitchRow } from '../SettingsRow';
import { DayHoursEditor } from './DayHoursEditor';
import { DayHoursRow } from './DayHoursRow';
import { DEFAULT_DAY_HOURS } from './shopFormValues';

interface HoursEditorProps {
  value: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}

function serializeDay(day: DayHours | null): string {
  return [day?.open, day?.close, day?.break?.from, day?.break?.to].join();
}

export function HoursEditor({ value, onChange }: HoursEditorProps): ReactElement {
  const [isPerDayChosen, setIsPerDayChosen] = useState(false);
  // What "Same every day" overwrote, so that switching it off again loses nothing.
  const [replacedHours, setReplacedHours] = useState<WeeklyHours | null>(null);
  const [expandedWeekday, setExpandedWeekday] = useState<Weekday | null>(null);

  const days = WEEKDAYS_FROM_MONDAY.map((weekday) => value[weekday]);
  const firstOpenDay = days.find((day) => day !== null) ?? DEFAULT_DAY_HOURS;
  const isSameEveryDay =
    !isPerDayChosen && days.every((day) => serializeDay(day) === serializeDay(firstOpenDay));
  const issues = weeklyHoursSchema.safeParse(value).error?.issues ?? [];

  function changeMode(isSame: boolean): void {
    setIsPerDayChosen(!isSame);
    setReplacedHours(isSame ? value : null);
    onChange(isSame ? createWeeklyHours(firstOpenDay) : (replacedHours ?? value));
  }

  function changeEveryDay(day: DayHours): void {
    setReplacedHours(null);
    onChange(createWeeklyHours(day));
  }

  function changeDay(weekday: Weekday, day: DayHours | null): void {
    setIsPerDayChosen(true);
    onChange({ ...value, [weekday]: day });
  }

  return (
    <>
      <SwitchRow label="Same every day" value={isSameEveryDay} onChange={changeMode} />
      {isSameEveryDay ? (
        <>
          <DayHoursEditor value={firstOpenDay} onChange={changeEveryDay} />
          <FieldError message={issues[0]?.message} />
        </>
      ) : (
        <View>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <DayHoursRow
              key={weekday}
              weekday={weekday}
              value={value[weekday]}
              onChange={(day) => changeDay(weekday, day)}
              isExpanded={weekday === expandedWeekday}
              onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
              error={issues.find((issue) => issue.path[0] === String(weekday))?.message}
            />
          ))}
        </View>
      )}
    </>
  );
}
