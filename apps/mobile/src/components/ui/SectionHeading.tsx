import type { ReactElement } from "react";

import { Text } from "./Text";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="title" className="mt-2">
      {title}
    </Text>
  );
}
