import { create } from 'zustand';

/** `clockTime` is the time of the last clock change: startup, midnight or a return to the foreground. */
export const useDeviceStatusStore = create(() => ({ isOnline: true, clockTime: new Date() }));

export const setIsOnline = (isOnline: boolean) => useDeviceStatusStore.setState({ isOnline });

export const setClockTime = (clockTime: Date) => useDeviceStatusStore.setState({ clockTime });
