import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CompanyClock {
  utcOffsetMinutes: number;
}

/** The company's UTC offset from the last response. The phone's zone applies until the first one. */
export const useCompanyClockStore = create<CompanyClock>()(
  persist(() => ({ utcOffsetMinutes: -new Date().getTimezoneOffset() }), {
    name: 'companyClock',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
