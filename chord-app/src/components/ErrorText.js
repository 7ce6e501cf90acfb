import AppText from './AppText';

/** What is wrong with a field, beside it and read out at once. Nothing, without a message. */
export default function ErrorText({ children, style }) {
  if (!children) return null;
  return (
    <AppText role="alert" size="small" color="error" style={style}>
      {children}
    </AppText>
  );
}
