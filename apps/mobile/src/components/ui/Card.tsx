import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { makeStyles, radius, space } from "@/theme";

/** A padded card whose children stand 12 apart; `divided` draws a hairline between them. In a hero it is the frosted panel. */
export function Card({ divided, style, children, ...rest }: ViewProps & { divided?: boolean }): ReactNode {
  const styles = useCardStyles();
  return (
    <View {...rest} style={[styles.surface, styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export const useCardStyles = makeStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
