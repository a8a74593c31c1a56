import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { i18n } from '@/lib/i18n';

import { DeadEnd } from './DeadEnd';

/** Catches a screen's crash inside the navigator, which can then still lead back to the list. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private leave = (): void => {
    router.dismissTo('/');
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <DeadEnd title={i18n.t('common.crash.title')} caption={i18n.t('common.crash.caption')} onLeave={this.leave} />
    );
  }
}
