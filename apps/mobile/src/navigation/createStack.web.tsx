import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack";
import { type ReactNode, useEffect, useState } from "react";

interface Layer {
  key: string;
  screen: ReactNode;
}

/** The page's style sheet draws each of these. */
type Place = "front" | "beneath" | "away";

/** The value as it was when the last frame was drawn. */
function useDrawn<Value>(value: Value): Value {
  const [drawn, setDrawn] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return drawn;
}

function placeIn(layers: Layer[], key: string): Place | undefined {
  if (key === layers.at(-1)?.key) return "front";
  if (key === layers.at(-2)?.key) return "beneath";
  return layers.some((layer) => layer.key === key) ? "away" : undefined;
}

/** A tap's frame only brings the new screen to the front. Putting the others away, or unmounting them, follows it. */
function placeToDraw(now: Place | undefined, before: Place | undefined): Place {
  if (!now) return "away";
  return now === "front" ? now : (before ?? now);
}

function Layers({ layers }: { layers: Layer[] }): ReactNode {
  const drawn = useDrawn(layers);
  const closed = drawn.filter(({ key }) => !placeIn(layers, key));
  return [...layers, ...closed].map(({ key, screen }) => {
    const [now, before] = [placeIn(layers, key), placeIn(drawn, key)];
    const place = placeToDraw(now, before);
    return (
      <div key={key} data-screen={place} aria-hidden={now !== "front"} inert={(before ?? now) === "beneath"}>
        {screen}
      </div>
    );
  });
}

function BrowserStack({ id, children, screenOptions }: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { id, children, screenOptions });
  return render(<Layers layers={state.routes.map(({ key }) => ({ key, screen: descriptors[key]?.render() }))} />);
}

export const createStack = createNavigatorFactory(BrowserStack);
