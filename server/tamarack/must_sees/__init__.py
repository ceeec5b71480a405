"""Must-sees: curated highlights that rotate on the home screen."""
