import { type Device, Materials } from "@fieldvisit/device";
import { materialFiles } from "@/lib/materialFiles";

const byDevice = new WeakMap<Device, Materials>();

/** The signed-in user's promotional material. It does nothing until it is started. */
export function materialsOf(device: Device): Materials {
  const materials = byDevice.get(device) ?? new Materials(device, materialFiles(device.userId));
  byDevice.set(device, materials);
  return materials;
}
