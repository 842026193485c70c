"""The HTTP layer of reports. It is above `contributions`, because a response includes the cleanup."""
