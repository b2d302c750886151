"""Food labels and questions about food, judged for one pet."""
