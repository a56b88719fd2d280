/** Opens a month calendar in a sheet, to pick a date instead of typing it. */
import { fromDateId, toDateId, useCalendar } from "@marceloterreiro/flash-calendar";
import { addMonths } from "date-fns/addMonths";
import { useCalendars, Weekday } from "expo-localization";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { Touchable } from "../../components/Touchable";
import { useStartOfToday } from "../../components/useStartOfToday";
import { formatDate, formatIsoDate } from "../../core/slots/dates";
import { RADIUS_PT, TOUCH_TARGET_PT } from "../../styles/tokens";

const MAX_WEEK_COUNT = 6;

const MONTH_STEPS = [
  { label: "Previous year", icon: "chevrons-left", monthCount: -12 },
  { label: "Previous month", icon: "chevron-left", monthCount: -1 },
  { label: "Next month", icon: "chevron-right", monthCount: 1 },
  { label: "Next year", icon: "chevrons-right", monthCount: 12 },
] as const;

/** Dates are local `YYYY-MM-DD` strings. */
type CalendarProps = { date: string | null; onChange: (date: string) => void };

function MonthCalendar({ date, onChange }: CalendarProps): ReactNode {
  const today = formatIsoDate(useStartOfToday());
  const [{ firstWeekday }] = useCalendars();
  const [monthId, setMonthId] = useState(date ?? today);
  const { weeksList, weekDaysList, calendarRowMonth } = useCalendar({
    calendarMonthId: monthId,
    calendarFirstDayOfWeek: firstWeekday === Weekday.MONDAY ? "monday" : "sunday",
  });
  const stepButtons = MONTH_STEPS.map(({ monthCount, ...step }) => (
    <IconButton
      key={monthCount}
      {...step}
      variant="plain"
      onPress={() => setMonthId(toDateId(addMonths(fromDateId(monthId), monthCount)))}
    />
  ));

  return (
    <View>
      <View style={styles.row}>
        {stepButtons.slice(0, 2)}
        <AppText role="heading" variant="headline" style={styles.centeredText}>
          {calendarRowMonth}
        </AppText>
        {stepButtons.slice(2)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekDaysList.map((name, index) => (
          <AppText key={index} variant="metadata" tone="secondary" style={styles.centeredText}>
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksList.map((week) => (
          <View key={week[0].id} style={styles.row}>
            {week.map((day) =>
              day.isDifferentMonth ? (
                <View key={day.id} style={styles.day} />
              ) : (
                <Touchable
                  key={day.id}
                  aria-label={formatDate(day.date.getTime(), "dddd, mmmm d, yyyy")}
                  aria-selected={day.id === date}
                  onPress={() => onChange(day.id)}
                  style={[
                    styles.day,
                    day.id === today && styles.today,
                    day.id === date && styles.selected,
                  ]}
                >
                  <AppText tone={day.id === date ? "onAction" : "primary"}>
                    {day.displayLabel}
                  </AppText>
                </Touchable>
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function CalendarButton({
  label,
  date,
  onChange,
}: CalendarProps & { label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Open the calendar"
        icon="calendar"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          key={date}
          date={date}
          onChange={(pickedDate) => {
            setIsOpen(false);
            onChange(pickedDate);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: "center", flexDirection: "row", justifyContent: "space-around" },
  centeredText: { flex: 1, textAlign: "center" },
  weekdays: { paddingVertical: 8 },
  // A constant height keeps the month buttons under the finger.
  weeks: { height: MAX_WEEK_COUNT * TOUCH_TARGET_PT },
  day: {
    alignItems: "center",
    borderRadius: RADIUS_PT.pill,
    height: TOUCH_TARGET_PT,
    justifyContent: "center",
    width: TOUCH_TARGET_PT,
  },
  today: { borderColor: theme.border.strong, borderWidth: 1 },
  selected: { backgroundColor: theme.surface.action, borderWidth: 0 },
}));
