import { Component, type ReactNode } from "react";

type ErrorBoundaryProps = {
	renderFallback: (error: unknown, retry: () => void) => ReactNode;
	children: ReactNode;
};

type ErrorBoundaryState = { hasError: boolean; error?: unknown };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
	override state: ErrorBoundaryState = { hasError: false };

	static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
		return { hasError: true, error };
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children;
		return this.props.renderFallback(this.state.error, () => this.setState({ hasError: false }));
	}
}
