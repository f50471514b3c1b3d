import { proxy, ref } from 'valtio';

interface Toast {
  text: string;
  onOpen?: () => void;
}

export const toastState = proxy<{ toast: Toast | null; shownCount: number }>({
  toast: null,
  shownCount: 0,
});

export function showToast(text: string, onOpen?: () => void): void {
  toastState.toast = ref({ text, onOpen });
  toastState.shownCount++;
}

export function hideToast(): void {
  toastState.toast = null;
}
