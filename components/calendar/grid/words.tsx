/** @jsxImportSource react */
import { Text, type StyleProp, type TextStyle } from 'react-native';

/** A text of a grid, whose style already holds the user's text size. A function costs less than a component. */
export const words = (text: string | undefined, style: StyleProp<TextStyle>, key?: number) =>
  text ? (
    <Text key={key} allowFontScaling={false} style={style}>
      {text}
    </Text>
  ) : null;
