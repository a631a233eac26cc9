import {
  isCalibrationLengthValid,
  isCalibrationLineValid,
  parseDecimal,
  type Calibration,
} from "@kerf/planning";

export type CalibrationInput =
  | { status: "valid"; calibration: Calibration }
  | { status: "lineTooShort" | "lengthMissing" | "lengthNotNumber" | "lengthOutOfRange" };

export function parseCalibrationInput(
  { start, end }: Pick<Calibration, "start" | "end">,
  lengthText: string,
): CalibrationInput {
  if (!isCalibrationLineValid(start, end)) return { status: "lineTooShort" };
  if (lengthText.trim() === "") return { status: "lengthMissing" };
  const lengthMm = parseDecimal(lengthText, /mm/);
  if (lengthMm === null) return { status: "lengthNotNumber" };
  if (!isCalibrationLengthValid(lengthMm)) return { status: "lengthOutOfRange" };
  return { status: "valid", calibration: { start, end, lengthMm } };
}
