from werkzeug.routing import BaseConverter

from lotmark.sync.field_types import ID_PATTERN


class IdentifierConverter(BaseConverter):
    """Matches an id in a path, so that text which the database cannot store is a 404."""

    regex = ID_PATTERN
