import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { useDraft } from './runtime';

const TodayContext = createContext(new Date(0));

/** Reads the date again whenever the app returns to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { getCurrentDate } = useServices();
  const [today, setToday] = useState(getCurrentDate);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      const currentDate = getCurrentDate();
      setToday((previous) => (previous.toDateString() === currentDate.toDateString() ? previous : currentDate));
    });
    return () => subscription.remove();
  }, [getCurrentDate]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): Date {
  return use(TodayContext);
}

/** The phone's local month, from 1 to 12. */
export function useCurrentMonth(): number {
  return useToday().getMonth() + 1;
}

/** The month whose seasons apply to the open platter. */
export function useDraftMonth(): number {
  const currentMonth = useCurrentMonth();
  return useDraft((state) => state.draft?.eventMonth) ?? currentMonth;
}
