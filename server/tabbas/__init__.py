"""API server for the Tabbas field agent app."""
