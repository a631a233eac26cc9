import type { ReactElement } from "react";

import { GuideNote } from "../shell/GuideNote";

export function WarningList({ messages }: { messages: readonly string[] }): ReactElement {
  return (
    <>
      {messages.map((message) => (
        <GuideNote key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
