import type { Device } from '../device.ts';

let currentDevice: Device | null = null;

export function setDevice(device: Device): void {
  currentDevice = device;
}

export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice was called before createApp');
  return currentDevice;
}
