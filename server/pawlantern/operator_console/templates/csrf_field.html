<input type="hidden" name="csrf_token" value="{{ visit.csrf_token }}" />
