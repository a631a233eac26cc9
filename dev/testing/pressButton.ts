import { act, fireEvent, screen } from "expo-router/testing-library";

/** Waits for the button, and then for the promises that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}
