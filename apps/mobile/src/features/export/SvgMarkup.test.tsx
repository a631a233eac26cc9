import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native-svg";

import { SvgMarkup } from "./SvgMarkup";

it("shows escaped text as it was typed", () => {
  const markup = "<svg><text>A &amp; &lt;B&gt;</text></svg>";

  render(<SvgMarkup markup={markup} width={10} height={10} />);

  expect(screen.UNSAFE_getByType(Text).props.children).toEqual(["A & <B>"]);
});
