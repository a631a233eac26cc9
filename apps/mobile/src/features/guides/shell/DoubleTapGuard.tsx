import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoubleTapGuardProps {
  /** Identifies what a tap on the children does. */
  actionKey: string;
  className: string;
  children: ReactNode;
}

/** Ignores touches just after `actionKey` changes, so that a double tap cannot run two actions. */
export function DoubleTapGuard({
  actionKey,
  className,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(actionKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [actionKey]);

  return (
    <View
      collapsable={false}
      className={className}
      style={{ pointerEvents: enabledKey === actionKey ? "auto" : "none" }}
    >
      {children}
    </View>
  );
}
