type OffscreenModule = Pick<typeof import("@shopify/react-native-skia"), "drawAsPicture">;

/** Skia's Jest mock makes `drawAsPicture` a no-op. This restores the real one, on CanvasKit. */
export function enableSkiaOffscreen(): void {
  const mockedSkia = jest.requireMock<OffscreenModule>("@shopify/react-native-skia");
  const { drawAsPicture } = jest.requireActual<OffscreenModule>(
    "@shopify/react-native-skia/lib/module/renderer/Offscreen",
  );
  jest.spyOn(mockedSkia, "drawAsPicture").mockImplementation(drawAsPicture);
}
