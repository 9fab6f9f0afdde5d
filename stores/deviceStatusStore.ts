import { create } from 'zustand';

/** `clockTime` is updated at startup, at midnight, on a return to the foreground and before a generation. */
export const useDeviceStatusStore = create(() => ({ isOnline: true, clockTime: new Date() }));

export const setIsOnline = (isOnline: boolean) => useDeviceStatusStore.setState({ isOnline });

export const setClockTime = (clockTime: Date) => useDeviceStatusStore.setState({ clockTime });
