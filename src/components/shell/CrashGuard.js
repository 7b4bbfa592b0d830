import { Component } from 'react';

/** After an error in rendering, shows `fallback(retry)`. Retrying mounts the children afresh. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.crashed ? fallback(() => this.setState({ crashed: false })) : children;
  }
}
