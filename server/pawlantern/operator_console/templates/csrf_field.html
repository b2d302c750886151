<input type="hidden" name="csrf_token" value="{{ context.csrf_token }}" />
