import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n';
import { addressBar } from '../platform/addressBar';
import { ME_KEY, queryClient } from '../services/queryClient';
import { BlankSlate } from './ui/BlankSlate';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  /** Starts from the first screen with nothing cached, in case either caused the crash. */
  private restart = (): void => {
    addressBar.clear();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ME_KEY[0] });
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.centre}>
        <BlankSlate
          icon="construct-outline"
          tone="danger"
          title={i18n.t('common.errors.crashTitle')}
          message={i18n.t('common.errors.crashMessage')}
          action={{ label: i18n.t('common.retry'), onPress: this.restart }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
