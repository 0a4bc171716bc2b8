import { Component } from "react";
import { Translation } from "react-i18next";
import EmptyState from "./EmptyState";

/** Replaces a tree that failed to render with a message, and mounts it anew on Retry. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <EmptyState
            icon="warning-outline"
            title={t("common.crashTitle")}
            message={t("common.crashMessage")}
            actionLabel={t("common.retry")}
            onAction={() => this.setState({ hasError: false })}
          />
        )}
      </Translation>
    );
  }
}
