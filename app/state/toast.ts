import { proxy, ref } from 'valtio';

interface Toast {
  text: string;
  onOpen?: () => void;
}

export const toastState = proxy<{ toast: Toast | null }>({ toast: null });

export function showToast(text: string, onOpen?: () => void): void {
  toastState.toast = ref({ text, onOpen });
}

export function hideToast(): void {
  toastState.toast = null;
}
