import {
  DEFAULT_BLADE_RADII_MM,
  MAX_TARGET_TPA_DEG,
  MIN_TARGET_TPA_DEG,
  phaseSchema,
} from "@kerf/planning";
import { z } from "zod";

import type { KeyValueStore } from "../services/keyValueStore";
import { colors } from "../theme/tokens";
import { createRecordStore, type RecordStore } from "./recordStore";
import type { Storage } from "./storageTypes";

const pendingCaptureSchema = z.object({ projectId: z.uuid(), phase: phaseSchema });

export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

export interface Preferences {
  isDisclaimerAccepted: boolean;
  isCameraTipSeen: boolean;
  isBackupEnabled: boolean;
  /** Whether backups continued under a new key, whose code the surgeon has not been shown. */
  isRecoveryCodeUnseen: boolean;
  isSawSnappingEnabled: boolean;
  /** The radii that circular cuts snap to. Never empty. */
  bladeRadiiMm: readonly number[];
  /** The TPA that a new TPLO or CTWO plan is solved for. */
  defaultTargetTpaDeg: number;
  /** The hex colour of new measurements. */
  defaultLineColor: string;
  /** The destination of a photo, kept because Android can destroy the activity during a capture. */
  pendingCapture: PendingCapture | null;
  /** The catalogue ids of the implants placed last, newest first. */
  recentImplantIds: readonly string[];
  /** The reply address of the last support request. Empty for none. */
  supportReplyAddress: string;
}

export type PreferenceName = keyof Preferences;

const DEFAULT_PREFERENCES: Preferences = {
  isDisclaimerAccepted: false,
  isCameraTipSeen: false,
  isBackupEnabled: false,
  isRecoveryCodeUnseen: false,
  isSawSnappingEnabled: false,
  bladeRadiiMm: DEFAULT_BLADE_RADII_MM,
  defaultTargetTpaDeg: 5,
  defaultLineColor: colors.canvas.measurement,
  pendingCapture: null,
  recentImplantIds: [],
  supportReplyAddress: "",
};

/** A missing or unreadable preference reads as its default. */
export function createPreferenceAccessors(
  keyValueStore: KeyValueStore,
  onChange: () => void,
): Pick<Storage, "getPreference" | "setPreference"> {
  const createStore = <Value>(schema: z.ZodType<Value>) =>
    createRecordStore(keyValueStore, "preference", schema);
  const stores: { [Name in PreferenceName]: RecordStore<Preferences[Name]> } = {
    isDisclaimerAccepted: createStore(z.boolean()),
    isCameraTipSeen: createStore(z.boolean()),
    isBackupEnabled: createStore(z.boolean()),
    isRecoveryCodeUnseen: createStore(z.boolean()),
    isSawSnappingEnabled: createStore(z.boolean()),
    bladeRadiiMm: createStore(z.array(z.number().positive()).min(1).readonly()),
    defaultTargetTpaDeg: createStore(z.number().min(MIN_TARGET_TPA_DEG).max(MAX_TARGET_TPA_DEG)),
    defaultLineColor: createStore(z.string().regex(/^#[0-9A-F]{6}$/i)),
    pendingCapture: createStore(pendingCaptureSchema.nullable()),
    recentImplantIds: createStore(z.array(z.string()).readonly()),
    supportReplyAddress: createStore(z.string()),
  };

  return {
    getPreference(name) {
      const result = stores[name].read(name);
      return result.status === "ready" ? result.value : DEFAULT_PREFERENCES[name];
    },
    setPreference(name, value) {
      stores[name].write(name, value);
      onChange();
    },
  };
}
