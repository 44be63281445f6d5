import { useState } from 'react';
import { useController } from 'react-hook-form';
import DaySheet from '@/components/calendar/DaySheet';
import { date } from '@/utils/wording/format';
import Toggles from './Toggles';

export default function FirstDayField({ form, today }) {
  const { field } = useController({ control: form.control, name: 'firstDay' });
  const [isPicking, setPicking] = useState(false);
  const days = { start: null, today };
  const chosen =
    Object.keys(days).find(name => days[name] === field.value) ?? 'other';
  return (
    <>
      <Toggles
        role="radio"
        choices={[
          ['start', 'From the start'],
          ['today', 'From today'],
          [
            'other',
            chosen === 'other' ? `From ${date(field.value)}` : 'Pick a day',
          ],
        ]}
        isOn={name => name === chosen}
        onPress={name =>
          name === 'other' ? setPicking(true) : field.onChange(days[name])
        }
      />
      {isPicking && (
        <DaySheet
          title="First day of this rate"
          day={field.value ?? today}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
