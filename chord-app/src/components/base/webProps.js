const WANTED = /^(aria-|role$|testID$|ref$|children$)/;

/** Of a text's or a control's props, those that a plain element takes. */
export const webProps = (props) =>
  Object.fromEntries(Object.entries(props).filter(([name]) => WANTED.test(name)));
