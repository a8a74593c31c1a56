import { create } from 'zustand';

import { haptics } from '@/lib/platform/haptics';

type Toast = { message: string; tone: 'success' | 'danger' };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  (toast.tone === 'danger' ? haptics.error : haptics.success)();
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
