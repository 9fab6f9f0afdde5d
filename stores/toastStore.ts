import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'success' | 'info' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, kind: Toast['kind'] = 'success') =>
  useToastStore.setState({ toast: { message, kind } });

export const hideToast = () => useToastStore.setState({ toast: null });
