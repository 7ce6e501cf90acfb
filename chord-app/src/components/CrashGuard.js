import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../constants/tokens';
import i18n from '../locales/i18n';
import { stopSound } from '../stores/playbackStore';
import Button from './Button';
import EmptyState from './EmptyState';

/** The error boundary. React logs the error to the console; nothing is sent anywhere. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    stopSound();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState message={i18n.t('status.crashed')} hint={i18n.t('status.crashedHint')}>
          <Button
            kind="primary"
            label={i18n.t('common.retry')}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: COLORS.page } });
